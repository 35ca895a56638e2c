import type { Repository } from "../db/repository";

/** What the services need from outside. */
export interface ServiceContext {
  repository: Repository;
  getCurrentDate(): Date;
}
