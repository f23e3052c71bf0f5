/** The deep link path of a post. */
export function getPostPath(postId: string): string {
  return `/posts/${postId}`;
}
