/** Reads each file once, and forgets the earliest when it holds too many. */
export function fileCache<Content>(
  mostFiles: number,
  read: (path: string) => Content,
): (path: string) => Content {
  const held = new Map<string, Content>();
  return path => {
    const content = held.get(path) ?? read(path);
    held.set(path, content);
    const [earliest = path] = held.keys();
    if (held.size > mostFiles) {
      held.delete(earliest);
    }
    return content;
  };
}
