export { createReport } from './createReport.js';
export { getCurrentContent } from './getCurrentContent.js';
export { resolveReport } from './resolveReport.js';
export { resumeUserBlock } from './resumeUserBlock.js';
export { setModeratorRole } from './setModeratorRole.js';
export { setUserBlocked } from './setUserBlocked.js';
