export { GuideLayerContainer as ReturnLayerContainer } from './guidance-layer';
