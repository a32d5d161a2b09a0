import {canRecordTrap} from '../../../src/screens/collection/trapSelection';
import {selectEntityItems} from '../../../src/store/selectors/entities';
import {selectIsCacheLoaded} from '../../../src/store/slices/cache';
import {selectUser} from '../../../src/store/slices/session';
import {startRequest} from '../../../src/store/thunks/collection';
import {handleForeground} from '../../../src/store/thunks/lifecycle';
import {AppError} from '../../../src/utils/errors';
import {
  createImage,
  fillDraft,
  listTraps,
  openCleaningDraft,
  openInspectionDraft,
  saveCleaningDraft,
  saveInspectionDraft,
  saveSkip,
} from './fieldWork';
import {revokeTokens} from './queries';

function openInspectionForm(app, {targetIndex}) {
  const items = app.select(selectEntityItems);
  const item = items[targetIndex % items.length];
  // A fault can interrupt the first download between entities and traps.
  if (!item?.traps.length) {
    return null;
  }
  return {
    draft: openInspectionDraft(app, item),
    values: {result: 'pass'},
    photos: [createImage()],
    volumeL: null,
    saveDraft: saveInspectionDraft,
  };
}

async function openCleaningForm(app, {targetIndex, isSkip, volumeL}) {
  const traps = listTraps(app).filter(({request, trapId}) =>
    canRecordTrap(request, trapId),
  );
  const trap = traps[targetIndex % traps.length];
  if (!trap) {
    return null;
  }
  if (trap.request.status === 'assigned') {
    await app.dispatch(startRequest(trap.request));
  }
  return {
    draft: openCleaningDraft(app, trap),
    values: {volumeText: String(volumeL), ackName: 'Mei Lin'},
    photos: ['before', 'after'].map(kind => ({kind, ...createImage()})),
    volumeL: isSkip ? null : volumeL,
    saveDraft: isSkip ? saveSkip : saveCleaningDraft,
  };
}

// A user who is signed out, or has no data yet, finds a connection first.
async function ensureSession({phone, app, model}) {
  if (!app.select(selectUser)) {
    phone.network.setOffline(false);
    await app.signIn(model.username);
  }
  if (!app.select(selectIsCacheLoaded)) {
    await app.dispatch(handleForeground());
  }
}

async function saveRecord(context, command) {
  const {app, model} = context;
  await ensureSession(context);
  const user = app.select(selectUser);
  const openForm =
    user?.role === 'inspector' ? openInspectionForm : openCleaningForm;
  const form = await openForm(app, command);
  const draft = form && (await fillDraft(app, form.draft, form));
  if (!draft || app.isKilled()) {
    return;
  }

  const photos = form.saveDraft === saveSkip ? [] : draft.photos;
  const save = {
    id: draft.id,
    draftKey: draft.key,
    username: user.username,
    volumeL: form.volumeL,
    photoHashes: await context.phone.hashPhotoFiles(photos),
    isConfirmed: false,
  };
  if (!app.isKilled()) {
    model.savesById.set(save.id, save);
    model.requestReference =
      draft.context.request?.externalReference ?? model.requestReference;
    await form.saveDraft(app, draft);
    save.isConfirmed = true;
  }
}

async function launchProcess({app}) {
  await app.restoreState();
  app.dispatch(handleForeground());
}

const COMMAND_HANDLERS = {
  saveRecord,
  restartApp: launchProcess,
  syncAll: ({app}) => app.syncAll(),
  setOffline: ({phone}, {isOffline}) => phone.network.setOffline(isOffline),
  addFault: ({phone}, {fault, url, method, count}) =>
    phone.network.addFault({...fault, url, method, count}),
  revokeTokens: ({server}) => revokeTokens(server),
  // The request of the latest save is the one most likely to have a queued job.
  cancelRequest: ({server, model}) =>
    server.admin
      .post(`/requests/${model.requestReference}/cancel`)
      .catch(error => expect(error.message).toMatch('answered 409')),
  async switchUser(context, {username}) {
    context.model.username = username;
    await context.app.signOut();
    await ensureSession(context);
  },
};

const SERVER_COMMAND_TYPES = ['revokeTokens', 'cancelRequest'];

async function runCommand({server, phone, model}, command) {
  if (command.type === 'restartApp') {
    phone.startProcess();
    model.killCount += 1;
  }
  const {app} = phone;
  if (command.killStepCount !== null) {
    app.scheduleKill(command.killStepCount);
  }
  phone.setFailingKeys(command.failingKeys);

  const handleCommand = COMMAND_HANDLERS[command.type];
  const completion = handleCommand({server, phone, app, model}, command);
  try {
    await (SERVER_COMMAND_TYPES.includes(command.type)
      ? completion
      : Promise.race([completion, app.exit]));
  } catch (error) {
    // An AppError is a failure that the screen shows to the user.
    if (!(error instanceof AppError)) {
      throw error;
    }
  }

  if (app.isKilled()) {
    phone.startProcess();
    model.killCount += 1;
    await launchProcess(phone);
  }
}

/** Runs a generated sequence on `phone` and resolves with each save that was attempted. */
export async function runCommands(server, phone, {username, commands}) {
  const model = {
    username,
    requestReference: 'REQ-1',
    savesById: new Map(),
    killCount: 0,
  };
  for (const command of commands) {
    await runCommand({server, phone, model}, command);
  }
  return {saves: [...model.savesById.values()], killCount: model.killCount};
}
