import {randomBytes, randomUUID} from 'node:crypto';
import {createCleaningDraft} from '../../../src/screens/collection/cleaningForm';
import {createInspectionDraft} from '../../../src/screens/inspection/inspectionForm';
import {selectDraft} from '../../../src/store/selectors/drafts';
import {selectEntityItems} from '../../../src/store/selectors/entities';
import {selectLoadJobs} from '../../../src/store/selectors/jobs';
import {selectRequests} from '../../../src/store/selectors/requests';
import {selectPlants} from '../../../src/store/slices/cache';
import {saveCleaning, skipTrap} from '../../../src/store/thunks/collection';
import {
  saveDraftPhoto,
  saveDraftValues,
} from '../../../src/store/thunks/drafts';
import {submitInspection} from '../../../src/store/thunks/inspection';

// These functions dispatch what the forms dispatch. `app` is a phone or one of its processes.

const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADklEQVQImWNIAwMGCAUAIYYEyRDbk2wAAAAASUVORK5CYII=',
  'base64',
);
const EVIDENCE = {selectionMethod: 'list'};

/** Random trailing bytes give each image its own hash. */
export function createImage() {
  const bytes = Buffer.concat([PNG_BYTES, randomBytes(8)]);
  return {sourceUri: `data:image/png;base64,${bytes.toString('base64')}`};
}

function openDraft(app, initialDraft) {
  return app.select(selectDraft, initialDraft.key) ?? initialDraft;
}

export function openCleaningDraft(app, {request, trapId}) {
  return openDraft(app, createCleaningDraft({request, trapId, ...EVIDENCE}));
}

export function openInspectionDraft(app, entityItem) {
  return openDraft(app, createInspectionDraft(entityItem));
}

/** Resolves with the stored draft. `photos` holds `{kind, sourceUri}` objects. */
export async function fillDraft(app, draft, {values, photos}) {
  await app.dispatch(saveDraftValues(draft, values));
  for (const photo of photos) {
    await app.dispatch(saveDraftPhoto(draft, photo));
  }
  return app.select(selectDraft, draft.key);
}

export function listTraps(app) {
  return app
    .select(selectRequests)
    .flatMap(request =>
      request.traps.map(({id, label}) => ({request, trapId: id, label})),
    );
}

export function findTrap(app, trapLabel) {
  return listTraps(app).find(({label}) => label === trapLabel);
}

export function draftCleaning(app, trapLabel, values) {
  return fillDraft(app, openCleaningDraft(app, findTrap(app, trapLabel)), {
    values: {volumeText: '400', ackName: 'Mei Lin', ...values},
    photos: ['before', 'after'].map(kind => ({kind, ...createImage()})),
  });
}

export function saveCleaningDraft(app, draft) {
  const volumeL = Number(draft.values.volumeText);
  return app.dispatch(saveCleaning(draft, {volumeL, evidence: EVIDENCE}));
}

export function saveSkip(app, draft) {
  return app.dispatch(
    skipTrap(draft, {skipReason: 'No access', evidence: EVIDENCE}),
  );
}

export function saveInspectionDraft(app, draft) {
  const checklist = draft.context.traps.map(trap => ({
    trapId: trap.id,
    trapLabel: trap.label,
    accessible: true,
    lidOk: true,
    fillPct: 10,
    odour: false,
    recordsKept: true,
  }));
  return app.dispatch(submitInspection(draft, checklist));
}

/** Saves a 400 L cleaning with two photos and resolves with its draft. */
export async function cleanTrap(app, trapLabel, values) {
  const draft = await draftCleaning(app, trapLabel, values);
  await saveCleaningDraft(app, draft);
  return draft;
}

function draftInspection(app, entityName) {
  const entityItem = app
    .select(selectEntityItems)
    .find(({entity}) => entity.name === entityName);
  return fillDraft(app, openInspectionDraft(app, entityItem), {
    values: {result: 'pass'},
    photos: [createImage()],
  });
}

/** Submits a passing inspection with one photo and resolves with its draft. */
export async function inspectEntity(app, entityName) {
  const draft = await draftInspection(app, entityName);
  await saveInspectionDraft(app, draft);
  return draft;
}

/** Returns the argument of submitTicket for the whole load. */
export function buildTicket(app) {
  return {
    id: randomUUID(),
    jobIds: app.select(selectLoadJobs).map(job => job.id),
    plantId: app.select(selectPlants)[0].id,
  };
}
