export async function contentAt(uri: string) {
  const blob = await (await fetch(uri)).blob();
  return { uri, size: blob.size, blob };
}
