export { renameAuthor } from './authors';
export { setPlaceHidden } from './hiding';
export { moderatePlace } from './moderation';
export { setModerator } from './moderators';
export { publishPlace } from './publishing';
export { deletePlace } from './removal';
export { countReports } from './reports';
export { countSaves } from './saves';
