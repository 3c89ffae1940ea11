// The router drops the query, but a window keeps its name through a reload.
window.name =
  new URLSearchParams(location.search).get("phone") || window.name || "A";

/** Which of the browser's phones this page is. Each has its own storage. */
export const phoneName = window.name;
