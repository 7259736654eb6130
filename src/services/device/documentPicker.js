import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to `{uri, name, size}`, or to null when the user cancels. */
export async function pickDocument() {
  // Android providers label CSV files with many types, so any type is offered and the server
  // judges the content. The copy outlives the provider's temporary access grant.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ uri, name, size }] = result.assets;
  return { uri, name, size };
}
