import { z } from 'zod';

// The Content-Security-Policy forbids eval, which zod otherwise probes when a schema is created.
z.config({ jitless: true });
