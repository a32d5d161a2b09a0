import {Piscina} from 'piscina';

// Rendering is synchronous and would block every other request on the main
// thread. The one worker starts with the first document and then stays loaded.
const pool = new Piscina({
  filename: new URL('renderPdf.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
  // The default heap sizes suit a main thread, and would mostly hold garbage.
  resourceLimits: {maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1024},
});

/** Runs `renderPdf(task)` in the worker thread and returns the PDF as a Buffer. */
export async function renderPdfInWorker(task) {
  return Buffer.from(await pool.run(task));
}

/** Starts the worker and renders once, so that the first request waits for neither. */
export async function warmUpRenderer(timeZone) {
  await renderPdfInWorker({template: 'warmUp', timeZone, now: new Date()});
}
