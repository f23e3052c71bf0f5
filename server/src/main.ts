import { serveUntilSignal } from './app';
import { connectProductionApp } from './production-app';

await serveUntilSignal(await connectProductionApp());
