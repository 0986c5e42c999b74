import { z } from 'zod';

// zod tries `new Function` when it creates a schema, which the content security policy forbids.
z.config({ jitless: true });
