import type { UserStorage } from './UserStorage';

/** Smaller differences may be network latency, and following them would only add jitter. */
const MAX_LATENCY_MS = 5_000;

/** The device's time corrected to the server's, so that a wrong device clock does not decide conflicts. */
export class ServerClock {
  private offsetMs = 0;

  constructor(
    private readonly storage: UserStorage,
    readonly getDeviceTime: () => number,
  ) {}

  async load(): Promise<void> {
    this.offsetMs =
      (await this.storage.readValues<number>('clock/')).get('offsetMs') ?? 0;
  }

  /** The timestamp of a change to a value stamped `previous`. It is the later one, even if the clock moved backward. */
  createTimestamp(previous: string | null | undefined): string {
    const earliestTime = previous ? Date.parse(previous) + 1 : 0;
    return new Date(Math.max(this.getTime(), earliestTime)).toISOString();
  }

  /** `requestedAt` is a device time. A slow response, as after the app was suspended, has an outdated `serverTime`. */
  async correctOffset(serverTime: string, requestedAt: number): Promise<void> {
    const latencyMs = this.getDeviceTime() - requestedAt;
    const errorMs = Date.parse(serverTime) - this.getTime();
    if (latencyMs < MAX_LATENCY_MS && Math.abs(errorMs) >= MAX_LATENCY_MS) {
      this.offsetMs += errorMs;
      await this.storage.writeValues({ 'clock/offsetMs': this.offsetMs });
    }
  }

  private getTime(): number {
    return this.getDeviceTime() + this.offsetMs;
  }
}
