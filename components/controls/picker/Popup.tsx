export { DropdownPopup as Popup } from './DropdownPopup';
