import type { ServerModule } from '../server-module';

export const careerModule: ServerModule = {};
