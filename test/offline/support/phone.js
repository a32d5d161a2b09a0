import {createHash} from 'node:crypto';
import {setMaxListeners} from 'node:events';
import {createFakeServices} from '../../../dev/fakes';
import {createStore} from '../../../src/store/createStore';
import {
  handleBackground,
  handleConnectionChange,
  launchApp,
  shutDownApp,
} from '../../../src/store/thunks/lifecycle';
import {signIn, signOut} from '../../../src/store/thunks/session';
import {startAppProcess} from '../../utils/appProcess';

const runningApps = new Set();

afterEach(() => runningApps.forEach(app => app.killProcess()));

/** One process of the app without React: the real store, queue and HTTP client. */
function startApp(server, fakes) {
  const {services, ...appProcess} = startAppProcess(fakes);
  const store = createStore(services);
  const {dispatch} = store;
  const {abortController, persistence, sync} = dispatch(
    (_, getState, dependencies) => dependencies,
  );
  // Each call in flight listens to this signal, and Node warns above ten.
  setMaxListeners(50, abortController.signal);

  /** Resolves after one pass of the records, the refresh and the photos. */
  async function syncAll() {
    await sync.syncAll();
    await sync.uploadPhotos();
  }

  const app = {
    ...appProcess,
    dispatch,
    syncAll,
    select: (selector, ...args) => selector(store.getState(), ...args),
    flushKeys: persistence.flushKeys,
    restoreState: () => dispatch(launchApp(store)),
    signIn: username => dispatch(signIn({username, password: server.password})),
    signOut: () => dispatch(signOut()),
  };

  const unsubscribe = services.network.onConnectionChange(isConnected =>
    dispatch(handleConnectionChange(isConnected)),
  );
  runningApps.add(app);
  app.exit.then(() => {
    runningApps.delete(app);
    unsubscribe();
    dispatch(shutDownApp());
  });
  return app;
}

/**
 * Creates a simulated phone. After `startProcess` or `restartApp` it also has
 * the functions of its current process, `phone.app`.
 */
export function createPhone(
  server,
  {services, controls} = createFakeServices({apiUrl: server.url}),
) {
  let handleWrite = null;
  const storage = {
    ...services.storage,
    async setItem(key, value) {
      await handleWrite?.(key);
      await services.storage.setItem(key, value);
    },
  };

  async function hashPhotoFile({fileName}) {
    const file = await services.photoFiles.createUploadPart(fileName);
    const bytes = file && Buffer.from(await file.arrayBuffer());
    return bytes && createHash('sha256').update(bytes).digest('hex');
  }

  const phone = {
    controls,
    network: controls.network,
    listFileNames: services.photoFiles.listFileNames,
    hashPhotoFiles: photos => Promise.all(photos.map(hashPhotoFile)),

    startProcess() {
      phone.app?.killProcess();
      const app = startApp(server, {
        services: {...services, storage},
        controls,
      });
      Object.assign(phone, app, {app});
    },
    async restartApp() {
      phone.startProcess();
      await phone.restoreState();
    },
    async syncRepeatedly(passCount) {
      for (let index = 0; index < passCount; index += 1) {
        await phone.syncAll();
      }
    },
    async switchUser(username) {
      await phone.signOut();
      await phone.signIn(username);
      await phone.syncAll();
    },

    /** `handler(key)` precedes each write, and can delay it or make it fail. */
    interceptWrites(handler) {
      handleWrite = handler;
    },
    /** Resolves when the next write of `stalledKey` begins. That write never completes. */
    stallWrite(stalledKey) {
      return new Promise(resolve =>
        phone.interceptWrites(async key => {
          if (key === stalledKey) {
            phone.interceptWrites(null);
            resolve();
            await new Promise(() => {});
          }
        }),
      );
    },
    killAtWrite: key => phone.stallWrite(key).then(phone.killProcess),
    setFailingKeys(keys) {
      phone.interceptWrites(key => {
        if (keys.includes(key)) {
          throw new Error(`Database or disk is full writing key "${key}"`);
        }
      });
    },
  };
  return phone;
}

/** Resolves with a phone on which `username` is signed in and synced. */
export async function startPhone(server, username, fakes) {
  const phone = createPhone(server, fakes);
  await phone.restartApp();
  await phone.signIn(username);
  await phone.syncAll();
  await phone.dispatch(handleBackground());
  return phone;
}
