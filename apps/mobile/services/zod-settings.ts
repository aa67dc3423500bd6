import { z } from 'zod';

// zod would compile each schema with `new Function`, which is slow on Hermes and which the web
// app's content policy forbids. It reads this setting as each schema is made.
z.config({ jitless: true });
