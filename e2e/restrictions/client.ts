import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { createGuestClient } from '../../dev/stack/apiClient';
import type {
  AvoidedRestrictionList,
  Detour,
  DetourList,
  ErrorBody,
  RestrictionSummary,
  Route,
  RouteRequest,
  Stop,
  StopCategory,
  StopList,
} from '../../src/shared/api/types';

const REFUSAL_STATUS = 422;
const STOP_LIST_TIMEOUT_MS = 120_000;

export type PlanResult = { route: Route; refusal?: undefined } | { route?: undefined; refusal: ErrorBody };

/** Calls the routing endpoints as a guest. */
export class RoutingClient {
  private constructor(private readonly http: AxiosInstance) {}

  static async connect(serverUrl: string): Promise<RoutingClient> {
    return new RoutingClient(await createGuestClient(serverUrl));
  }

  async requestRoute(request: RouteRequest): Promise<PlanResult> {
    const validateStatus = (status: number): boolean => status === 200 || status === REFUSAL_STATUS;
    const { status, data } = await this.http.post('/route', request, { validateStatus });
    return status === REFUSAL_STATUS ? { refusal: data } : { route: data };
  }

  /** Throws if the server refuses. */
  async planRoute(request: RouteRequest): Promise<Route> {
    const { route, refusal } = await this.requestRoute(request);
    if (route === undefined) {
      throw new Error(`route was refused: code=${refusal.code}, message=${refusal.message}`);
    }
    return route;
  }

  async listAvoidedRestrictions({ routeId }: Route): Promise<RestrictionSummary[]> {
    const { data } = await this.http.get<AvoidedRestrictionList>(`/routes/${routeId}/avoided-restrictions`);
    return data.avoidedRestrictions;
  }

  /** Waits for the access checks to finish. */
  async listStops({ routeId }: Route, category: StopCategory): Promise<Stop[]> {
    const fetchList = async (): Promise<StopList> =>
      (await this.http.get<StopList>('/places/along', { params: { routeId, category } })).data;
    await expect.poll(async () => (await fetchList()).isComplete, { timeout: STOP_LIST_TIMEOUT_MS }).toBe(true);
    return (await fetchList()).stops;
  }

  async getDetour({ routeId }: Route, placeId: string): Promise<Detour> {
    const params = { routeId, placeIds: placeId, includeGeometry: true };
    return (await this.http.get<DetourList>('/places/detours', { params })).data.detours[0];
  }
}
