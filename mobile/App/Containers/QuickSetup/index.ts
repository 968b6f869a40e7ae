export { useInitialSetup } from './presets';
export { QuickSetup } from './QuickSetup';
