import { z } from 'zod';

// The console's Content-Security-Policy forbids the eval that Zod's JIT uses.
z.config({ jitless: true });

export const emailSchema = z.string().trim().pipe(z.email());
