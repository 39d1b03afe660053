// A JPEG behind a blob URL as a multipart field.
export async function uploadPart(uri: string) {
  const blob = await (await fetch(uri)).blob();
  return { part: new File([blob], 'photo.jpg', { type: 'image/jpeg' }), bytes: blob.size };
}
