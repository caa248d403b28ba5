/** Inlined by Metro from the environment that `npm run dev` sets. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
export const TILE_URL = process.env.EXPO_PUBLIC_TILE_URL ?? 'http://127.0.0.1:8002';
