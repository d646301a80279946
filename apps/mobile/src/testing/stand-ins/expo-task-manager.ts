type Task = (body: { data?: unknown; error?: unknown }) => Promise<unknown>

export const tasks = { defined: new Map<string, Task>(), registered: new Map<string, unknown>() }

export const defineTask = (name: string, task: Task): unknown => tasks.defined.set(name, task)

export const isTaskRegisteredAsync = async (name: string): Promise<boolean> =>
  tasks.registered.has(name)
