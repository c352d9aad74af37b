import { buildDeployableFunctions } from '../release/deployableFunctions';

buildDeployableFunctions();
