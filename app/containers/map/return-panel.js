export { GuidancePanelContainer as ReturnPanelContainer } from './guidance-panel';
