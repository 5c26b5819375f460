export { renameAuthor } from './authors';
export { setModerator } from './moderators';
export { publishPlace } from './publishing';
export { deletePlace, moderatePlace, setPlaceHidden } from './removal';
export { countReports } from './reports';
export { countSaves } from './saves';
