import type { Random } from "../../dev/seed/random";

const FAULTS = [
  "lostRequest",
  "lostResponse",
  "delayedRequest",
  "replay",
  "captivePortal",
] as const;

/** Sends the requests of one account's devices, and injects faults into those to `/sync`. */
export class Network {
  /** The probability of a fault in each request. */
  faultRate = 0;
  /** The status of each response from the server. */
  readonly statuses: number[] = [];

  private readonly delayedRequests: Request[] = [];

  constructor(private readonly random: Random) {}

  async sendRequest(request: Request): Promise<Response> {
    // A code works once and cannot be resent for 30 s, so its endpoints are left reliable.
    const hasFault = request.url.endsWith("/sync") && this.random.drawBoolean(this.faultRate);
    if (!hasFault) return this.deliverRequest(request);

    const fault = this.random.drawItem(FAULTS);
    switch (fault) {
      case "captivePortal":
        return new Response("<h1>Log in to use this Wi-Fi</h1>");
      case "replay":
        this.delayRequest(request);
        return this.deliverRequest(request);
      case "delayedRequest":
        this.delayRequest(request);
        break;
      case "lostResponse":
        await this.deliverWithoutResponse(request);
        break;
      case "lostRequest":
        break;
    }
    throw new TypeError(`Simulated network fault: fault=${fault}`);
  }

  /** Delivers the delayed requests newest first, after their senders have stopped waiting. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0).reverse()) {
      await this.deliverWithoutResponse(request);
    }
  }

  private delayRequest(request: Request): void {
    this.delayedRequests.push(new Request(request.clone(), { signal: null }));
  }

  private async deliverWithoutResponse(request: Request): Promise<void> {
    const response = await this.deliverRequest(request);
    // An unread body would hold its connection.
    await response.arrayBuffer();
  }

  private async deliverRequest(request: Request): Promise<Response> {
    const response = await fetch(request);
    this.statuses.push(response.status);
    return response;
  }
}
