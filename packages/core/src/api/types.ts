import type { components } from "@fukuro/api-spec";

type Schemas = components["schemas"];

export type ApiErrorBody = Schemas["ApiError"];
export type Credentials = Schemas["Credentials"];
export type EmailCode = Schemas["RedeemCodeRequest"];
export type ExportDataset = Schemas["ExportRequest"]["dataset"];
export type Rejection = Schemas["Rejection"];
export type SyncRequest = Schemas["SyncRequest"];
export type SyncResponse = Schemas["SyncResponse"];
