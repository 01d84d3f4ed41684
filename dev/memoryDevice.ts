import type { CoreServices } from '@muselet/mobile/src/services/services';
import { getActiveMembership, loadSession, type Session } from '@muselet/mobile/src/stores/session';
import { loadShopRuntime, type ShopRuntime } from '@muselet/mobile/src/stores/shopRuntime';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { createFakeCardTerminal } from './fakeCardTerminal';
import type { Backend } from './localBackend';
import { createMemorySecureStorage, createMemoryServices, createMemoryStorage } from './memoryServices';
import { sendRequest, type RequestInterceptor } from './networkFaults';
import { signInByCode } from './shopClient';

/** Whether the write only rejects or ends the app, and whether it has reached storage by then. */
export const WRITE_FAULTS = ['failBefore', 'failAfter', 'crashBefore', 'crashAfter'] as const;
export type WriteFault = (typeof WRITE_FAULTS)[number];

export class InjectedFaultError extends Error {}

/** The app's real stores on a device in memory, whose storage, network and clock can be made to fail. */
export class MemoryDevice {
  readonly values = new Map<string, string>();
  readonly secureValues = new Map<string, string>();
  readonly cardTerminal = createFakeCardTerminal();
  interceptRequest: RequestInterceptor = sendRequest;
  /** Called for each value that reaches storage. */
  onWrite: ((key: string, value: string) => void) | null = null;
  /** How far the device's clock is ahead of the server's. */
  clockOffsetMs = 0;
  canRead = true;
  session!: Session;
  runtime!: ShopRuntime;
  private readonly baseServices: CoreServices;
  private services!: CoreServices;
  private appProcess = { isRunning: false };
  private writeFault: { kind: WriteFault; remainingWriteCount: number } | null = null;

  constructor(
    private readonly backend: Backend,
    overrides: Partial<CoreServices> = {},
  ) {
    this.baseServices = createMemoryServices(backend.api, {
      storage: createMemoryStorage(this.values),
      secureStorage: createMemorySecureStorage(this.secureValues),
      cardTerminal: this.cardTerminal,
      clock: { now: () => new Date(backend.clock.now().getTime() + this.clockOffsetMs) },
      ...overrides,
    });
  }

  get isRunning(): boolean {
    return this.appProcess.isRunning;
  }

  /** Ends the app if it runs, and starts it from storage. It syncs only when asked to. */
  async restart(): Promise<void> {
    await this.waitForWrites();
    this.appProcess.isRunning = false;
    this.services = this.startProcess();
    this.session = await loadSession(this.services);
    await this.openActiveShop();
  }

  async signIn(email: string): Promise<void> {
    await this.session.signIn(await signInByCode(this.backend, email));
    await this.openActiveShop();
  }

  async selectShop(shopId: string): Promise<void> {
    await this.session.selectShop(shopId);
    await this.openActiveShop();
  }

  /** Runs one sync cycle, and rejects with its failure. */
  async sync(): Promise<void> {
    const { sync } = this.runtime;
    await sync.syncNow();
    const { error } = sync.store.getState();
    if (error !== null) throw error;
  }

  /** Applies `kind` to the write or removal that follows `writeIndex` successful ones. */
  injectWriteFault(kind: WriteFault, writeIndex = 0): void {
    this.writeFault = { kind, remainingWriteCount: writeIndex };
  }

  /** Returns true if an injected fault had not occurred yet. */
  cancelWriteFault(): boolean {
    const wasPending = this.writeFault !== null;
    this.writeFault = null;
    return wasPending;
  }

  /** Ends the app and replaces its storage, as a reinstall or a restore does. The secure storage is kept. */
  replaceStorage(values: ReadonlyMap<string, string>): void {
    this.appProcess.isRunning = false;
    this.values.clear();
    for (const [key, value] of values) this.values.set(key, value);
  }

  /** Storage in memory needs only microtasks, so one turn of the event loop completes every background write. */
  waitForWrites(): Promise<void> {
    return waitForImmediate();
  }

  private async openActiveShop(): Promise<void> {
    const membership = getActiveMembership(this.session.store.getState());
    if (membership !== null) this.runtime = await loadShopRuntime(this.services, this.session, membership);
  }

  private takeWriteFault(): WriteFault | null {
    const fault = this.writeFault;
    if (fault === null) return null;
    fault.remainingWriteCount -= 1;
    if (fault.remainingWriteCount >= 0) return null;
    this.writeFault = null;
    return fault.kind;
  }

  /** Returns the services of a new process. Once it has ended, it can neither write nor send. */
  private startProcess(): CoreServices {
    const { storage, api } = this.baseServices;
    const appProcess = { isRunning: true };
    this.appProcess = appProcess;

    function assertRunning(): void {
      if (!appProcess.isRunning) throw new InjectedFaultError('The app process has ended');
    }

    const runWrite = async (write: () => Promise<void>): Promise<void> => {
      assertRunning();
      const fault = this.takeWriteFault();
      if (fault === 'crashBefore' || fault === 'crashAfter') appProcess.isRunning = false;
      if (fault !== 'failBefore' && fault !== 'crashBefore') await write();
      if (fault !== null) throw new InjectedFaultError(`The write fault ${fault} was injected`);
    };

    return {
      ...this.baseServices,
      storage: {
        getAllKeys: storage.getAllKeys,
        multiGet: (keys) =>
          this.canRead ? storage.multiGet(keys) : Promise.reject(new InjectedFaultError('canRead is false')),
        setItem: (key, value) =>
          runWrite(() => storage.setItem(key, value).then(() => this.onWrite?.(key, value))),
        multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
      },
      api: {
        request: async (name, input, credentials) => {
          assertRunning();
          return this.interceptRequest({ name, input, send: () => api.request(name, input, credentials) });
        },
      },
    };
  }
}
