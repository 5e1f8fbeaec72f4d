import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { hideCoveredModals } from './src/hideCoveredModals';
import { PreviewRoot } from './src/PreviewRoot';
import { acquireTabLock } from './src/tabLock';

hideCoveredModals();
void acquireTabLock().then(() => registerRootComponent(PreviewRoot));
