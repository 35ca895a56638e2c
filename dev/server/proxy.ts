import cors from "cors";
import express, { type Express } from "express";

/** Forwards each namespace's requests to a real server, and adds the CORS that a browser needs. */
export function createProxy(serverUrl: string): Express {
  const baseUrl = new URL(serverUrl).href.replace(/\/$/, "");
  return express()
    .use(cors({ maxAge: 600 }))
    .use("/namespaces/:namespace", express.text({ type: "*/*" }), async (request, response) => {
      const serverResponse = await fetch(baseUrl + request.url, {
        method: request.method,
        headers: {
          Authorization: request.get("Authorization") ?? "",
          "Content-Type": "application/json",
        },
        body: request.body,
      });
      response
        .status(serverResponse.status)
        .type("json")
        .send(await serverResponse.text());
    });
}
