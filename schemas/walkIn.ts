import { guestSchema } from './guest';

export const walkInSchema = guestSchema.pick({ firstName: true, lastName: true });
