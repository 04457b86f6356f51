import { connect } from "node:net";

/** Sends bytes that `fetch` would refuse to, and gives all that comes back until the server closes. */
export function rawRequest(url, text) {
  const socket = connect(Number(new URL(url).port), "127.0.0.1");
  socket.write(text);
  const reply = new Promise((resolve) => {
    let received = "";
    socket.on("data", (chunk) => (received += chunk));
    socket.on("error", () => {}).on("close", () => resolve(received));
  });
  return { socket, reply };
}

export function postHead(path, bodyLength) {
  return `POST ${path} HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${bodyLength}\r\n\r\n`;
}
