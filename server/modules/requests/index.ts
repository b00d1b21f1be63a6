export { addComment, listComments } from './comments';
export { cancelRequest, decideRequest } from './decide';
export { requestFileRule } from './files';
export { reviewImportedLinks } from './linkReview';
export { countAwaiting } from './list';
export { findVisibleRequest, visibleRequests } from './policy';
export { submitRequest } from './submit';
export { changeWorkflow } from './workflows';
export { askedIdsOf } from './asking';
