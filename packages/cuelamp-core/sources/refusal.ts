import { z } from 'zod';

export const errorBodySchema = z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface RefusalOptions {
    /** HTTP status. Defaults to 409, a violated rule. */
    status?: number;
    /** The input field that caused the refusal. Forms show the message under it. */
    field?: string;
}

/** An expected rejection of a request. `message` is shown to the user. */
export class Refusal extends Error {
    readonly code: string;
    readonly status: number;
    readonly field: string | undefined;

    constructor(code: string, message: string, { status = 409, field }: RefusalOptions = {}) {
        super(message);
        this.name = 'Refusal';
        this.code = code;
        this.status = status;
        this.field = field;
    }
}

export function createInvalidInputRefusal(message: string, field?: string): Refusal {
    return new Refusal('invalid_input', message, { status: 400, field });
}

export function createForbiddenRefusal(message = 'Your role doesn’t allow this.'): Refusal {
    return new Refusal('forbidden', message, { status: 403 });
}

export function createNotFoundRefusal(label: string): Refusal {
    return new Refusal('not_found', `That ${label} doesn’t exist, or has been removed.`, { status: 404 });
}

export function createSignInRefusal(): Refusal {
    return new Refusal('sign_in_required', 'Sign in to continue.', { status: 401 });
}

export function createNonMemberRefusal(): Refusal {
    return new Refusal('not_a_member', 'You don’t have access to this studio.', { status: 403 });
}

export function toErrorBody({ code, message, field }: Refusal): ErrorBody {
    return { code, message, field };
}

export function toRefusal(status: number, { code, message, field }: ErrorBody): Refusal {
    return new Refusal(code, message, { status, field });
}

/** Parses `input`, or throws a 400 refusal that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw createInvalidInputRefusal(issue?.message ?? 'Invalid input.', issue?.path.join('.') || undefined);
}
