import { zValidator } from "@hono/zod-validator";
import { Hono } from "hono";
import { z } from "zod";

import { DAY_MS } from "@/core/dates/durations";

import { createCatalogStandIn } from "../catalog/catalog-stand-in";
import { catalogFaultSchema } from "../catalog/faults";
import { CLOUD_CONDITIONS, createFakeCloud } from "../cloud/fake-cloud";
import { getCatalogOverrides } from "./catalog-overrides";

const conditionsSchema = z.object({
  catalogFault: catalogFaultSchema,
  cloudCondition: z.enum(CLOUD_CONDITIONS),
  isOtherAccount: z.boolean(),
  clockOffsetDays: z.int().nonnegative(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

const pullSchema = z.object({ changeToken: z.string().nullable() });
const pushSchema = z.array(
  z.object({ id: z.string(), payload: z.string(), changeTag: z.string().nullable() }),
);

/** Creates the catalog, cloud and clock of one namespace, and the routes that control them. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Hono's client derives its types from the inferred routes.
export function createStandInApp() {
  let clockOffsetDays = 0;
  const catalog = createCatalogStandIn({
    getCurrentTime: () => Date.now() + clockOffsetDays * DAY_MS,
  });
  const cloud = createFakeCloud();
  const ownAccountId = cloud.getAccountId();

  function getConditions(): Conditions {
    return {
      catalogFault: catalog.getFault(),
      cloudCondition: cloud.getCondition(),
      isOtherAccount: cloud.getAccountId() !== ownAccountId,
      clockOffsetDays,
    };
  }

  function setConditions(conditions: Conditions): void {
    catalog.setFault(conditions.catalogFault);
    cloud.setCondition(conditions.cloudCondition);
    cloud.setAccountId(conditions.isOtherAccount ? "other-account" : ownAccountId);
    clockOffsetDays = conditions.clockOffsetDays;
  }

  return new Hono()
    .route("/", catalog.app)
    .get("/catalog-overrides", (context) => context.json(getCatalogOverrides(process.env)))
    .get("/conditions", (context) => context.json(getConditions()))
    .patch("/conditions", zValidator("json", conditionsSchema.partial()), (context) => {
      setConditions({ ...getConditions(), ...context.req.valid("json") });
      return context.json(getConditions());
    })
    .post("/seasons", zValidator("json", z.object({ showId: z.int() })), (context) => {
      catalog.addAiredSeason(context.req.valid("json").showId);
      return context.body(null, 204);
    })
    .get("/cloud/status", async (context) => context.json(await cloud.status()))
    .post("/cloud/pull", zValidator("json", pullSchema), async (context) =>
      context.json(await cloud.pull(context.req.valid("json").changeToken)),
    )
    .post("/cloud/push", zValidator("json", pushSchema), async (context) =>
      context.json(await cloud.push(context.req.valid("json"))),
    );
}

export type StandInApp = ReturnType<typeof createStandInApp>;
