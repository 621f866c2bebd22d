import type { UserStorage } from './UserStorage';

/** Smaller differences are network latency, and following them would only add jitter. */
const MIN_CORRECTION_MS = 5_000;

/** The device's time corrected to the server's, so that a wrong device clock does not decide conflicts. */
export class ServerClock {
  private offsetMs = 0;

  constructor(
    private readonly storage: UserStorage,
    private readonly getDeviceTime: () => number,
  ) {}

  async load(): Promise<void> {
    this.offsetMs =
      (await this.storage.readValues<number>('clock/')).get('offsetMs') ?? 0;
  }

  getTime(): number {
    return this.getDeviceTime() + this.offsetMs;
  }

  async correctOffset(serverTime: string): Promise<void> {
    const errorMs = Date.parse(serverTime) - this.getTime();
    if (Math.abs(errorMs) >= MIN_CORRECTION_MS) {
      this.offsetMs += errorMs;
      await this.storage.writeValues({ 'clock/offsetMs': this.offsetMs });
    }
  }
}
