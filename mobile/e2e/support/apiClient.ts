import type { APIRequestContext, APIResponse } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type * as schemas from "@/lib/api/generated";

import { API_URL } from "./environment";

type FetchOptions = Parameters<APIRequestContext["fetch"]>[1];

let dossierKeys: schemas.DossierKey[] | undefined;

/** Arranges and reads one user's data on the server, in a session of its own. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly sessionToken: string,
  ) {}

  static async signIn(request: APIRequestContext, email: string, language: schemas.Language = "en") {
    const data = { idToken: `dev:${email}`, language };
    const response = await request.post(`${API_URL}/auth/google`, { data, failOnStatusCode: true });
    return new ApiClient(request, (await response.json()).sessionToken);
  }

  /** Throws on an error status. */
  send(method: string, path: string, options?: FetchOptions): Promise<APIResponse> {
    // A kept-alive connection would race with the server's idle timeout.
    const headers = { Authorization: `Bearer ${this.sessionToken}`, Connection: "close" };
    return this.request.fetch(API_URL + path, { method, headers, failOnStatusCode: true, ...options });
  }

  async sendJson<T>(method: string, path: string, data?: object): Promise<T> {
    return (await this.send(method, path, { data })).json();
  }

  private async listItems<T>(path: string): Promise<T[]> {
    return (await this.sendJson<{ items: T[] }>("GET", path)).items;
  }

  createCase(title?: string) {
    return this.sendJson<schemas.CaseResponse>("POST", "/cases", { id: randomUUID(), title });
  }

  async startProcedure(procedureCode: string) {
    const { id } = await this.createCase();
    return this.sendJson<schemas.CaseDetailResponse>("POST", `/cases/${id}/procedure`, { procedureCode });
  }

  updateCase(caseId: string, changes: schemas.UpdateCaseRequest) {
    return this.sendJson<schemas.CaseDetailResponse>("PATCH", `/cases/${caseId}`, changes);
  }

  getCase(caseId: string) {
    return this.sendJson<schemas.CaseDetailResponse>("GET", `/cases/${caseId}`);
  }

  listCases() {
    return this.listItems<schemas.CaseResponse>("/cases");
  }

  /** The answers of the user's latest case. */
  async getAnswersByFieldId(): Promise<Record<string, schemas.FieldAnswerResponse>> {
    const [latestCase] = await this.listCases();
    const answers = latestCase ? (await this.getCase(latestCase.id)).fieldAnswers : [];
    return Object.fromEntries(answers.map((answer) => [answer.fieldId, answer]));
  }

  sendMessage(caseId: string, text: string) {
    return this.sendJson<schemas.SendMessageResponse>("POST", `/cases/${caseId}/messages`, { id: randomUUID(), text });
  }

  /** Oldest first. */
  async listMessages(caseId: string) {
    return (await this.listItems<schemas.MessageResponse>(`/cases/${caseId}/messages`)).reverse();
  }

  /** The group, label and sensitivity default to the catalog's for `key`. */
  async saveEntry(key: string, value: string, overrides?: Partial<schemas.SaveDossierEntryRequest>) {
    dossierKeys ??= (await this.sendJson<schemas.CatalogResponse>("GET", "/catalog?language=en")).dossierKeys;
    const { group, label, sensitive = false } = dossierKeys.find((definition) => definition.key === key) ?? {};
    const entry = { group, label, sensitive, value, updatedAt: new Date().toISOString(), ...overrides };
    return this.sendJson<schemas.DossierEntryResponse>("PUT", `/dossier/${key}`, entry);
  }

  async saveEntries(valuesByKey: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(valuesByKey)) await this.saveEntry(key, value);
  }

  /** Leaves out tombstones. */
  async listEntries() {
    return (await this.listItems<schemas.DossierEntryResponse>("/dossier")).filter((entry) => !entry.deleted);
  }

  async getDossierValues(): Promise<Record<string, string>> {
    return Object.fromEntries((await this.listEntries()).map(({ key, value }) => [key, value]));
  }

  async uploadPhoto(photo: Buffer, kind: schemas.AttachmentKind = "document"): Promise<schemas.AttachmentResponse> {
    const multipart = { id: randomUUID(), kind, file: { name: "photo.jpg", mimeType: "image/jpeg", buffer: photo } };
    return (await this.send("POST", "/attachments", { multipart })).json();
  }

  /** Creates a one-page scan as if `lines` had been recognised from top to bottom. */
  createScan(kind: schemas.ScanKind, lines: string[], overrides?: Partial<schemas.CreateScanRequest>) {
    const blocks = lines.map((text, index) => ({ text, x: 0.08, y: 0.08 + index * 0.03, w: 0.84, h: 0.02 }));
    const pages = [{ width: 1240, height: 1754, blocks }];
    return this.sendJson<schemas.ScanResponse>("POST", "/scans", { id: randomUUID(), kind, pages, ...overrides });
  }

  getScan(scanId: string) {
    return this.sendJson<schemas.ScanResponse>("GET", `/scans/${scanId}`);
  }

  /** The scans saved to no case, then those of each case. */
  async listScans(): Promise<schemas.ScanResponse[]> {
    const paths = ["/scans", ...(await this.listCases()).map(({ id }) => `/scans?caseId=${id}`)];
    const summaries = await Promise.all(paths.map((path) => this.listItems<schemas.ScanSummaryResponse>(path)));
    return Promise.all(summaries.flat().map(({ id }) => this.getScan(id)));
  }
}
