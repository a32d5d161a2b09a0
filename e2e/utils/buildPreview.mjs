import {buildStaticPreview} from './staticPreview.mjs';

await buildStaticPreview();
