import '@expo/metro-runtime';
import { startApp } from '@/start';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { mountPanel, showPhoneFrame } from './panel';
import { loadSampleSquad } from './sample';
import { buildStandIns } from './standIns';
import { seedLogbook } from './storage/seed';

async function startInBrowser(): Promise<void> {
  const [standIns] = await Promise.all([
    buildStandIns(),
    LoadSkiaWeb({ locateFile: (file) => `/${file}` }),
  ]);
  const services = startApp(standIns);
  window.tautline = {
    ...standIns,
    services,
    seed: (plan) => seedLogbook(services.logbook, plan),
    loadSample: () => loadSampleSquad(services.logbook),
  };
  mountPanel(window.tautline);
}

if (!showPhoneFrame()) void startInBrowser();
