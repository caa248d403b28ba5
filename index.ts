import { registerRootComponent } from 'expo';
import { createApp } from './src/app/createApp';
import { createNativeServices } from './src/native/createNativeServices';

registerRootComponent(createApp(createNativeServices(process.env.EXPO_PUBLIC_API_URL)));
