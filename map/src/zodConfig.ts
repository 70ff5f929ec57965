import * as z from 'zod';

// The console serves this page under a Content-Security-Policy that forbids eval.
z.config({ jitless: true });
