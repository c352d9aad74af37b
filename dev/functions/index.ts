import { createFunctions } from '../../functions/src/createFunctions';
import { standInSources } from './standInSources';

// Always set by dev/backend/emulators.ts.
const sources = standInSources(process.env.STAND_IN_URL!);

export = createFunctions({ secrets: [], readSources: () => sources });
