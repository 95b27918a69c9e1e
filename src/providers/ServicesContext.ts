import { createContext } from 'react';

import type { Services } from '../core/ports/Services';

/** Carries the entry point's services past the router to `RuntimeProvider`. */
export const ServicesContext = createContext<Services | null>(null);
