/** A closed page runs nothing. */
export async function collectInBackground(_on: boolean): Promise<void> {}
