import {
  centerSchema,
  centerUpdateSchema,
  dutySchema,
  preferencesSchema,
  riderSchema,
  riderUpdateSchema,
} from "@labpalam/rules";
import { toIsoTime } from "../clock.js";
import { serializeRider } from "./serializeRider.js";

export const createAccountRoutes = ({ accounts, centers, clock, riders }) => {
  const getProfile = (user) => ({
    ...accounts.getAccount(user.id),
    center: user.centerId && centers.getCenter(user.centerId),
    rider: user.riderId && serializeRider(riders.findRider(user.riderId)),
    serverTime: toIsoTime(clock.now()),
  });

  return [
    {
      method: "get",
      path: "/me",
      summary: "Get the account, with its center or rider",
      access: "signedIn",
      handle: ({ user }) => getProfile(user),
    },
    {
      method: "patch",
      path: "/me",
      summary: "Change the language or notification settings",
      access: "signedIn",
      body: preferencesSchema,
      handle: ({ user, body }) => {
        accounts.updatePreferences(user.id, body);
        return getProfile(user);
      },
    },
    {
      method: "delete",
      path: "/me",
      summary: "Erase the account's logins, contacts, tokens and pings",
      access: "signedIn",
      handle: ({ user }) => accounts.deleteAccount(user),
    },
    {
      method: "post",
      path: "/center",
      summary: "Register the account as a center",
      access: "signedIn",
      body: centerSchema,
      handle: ({ user, body }) => centers.registerCenter(user.id, body),
    },
    {
      method: "patch",
      path: "/center",
      summary: "Change the center's details and recheck its approvals",
      access: "center",
      body: centerUpdateSchema,
      handle: ({ user, body }) => centers.updateCenter(user.centerId, body),
    },
    {
      method: "post",
      path: "/rider",
      summary: "Register the account as a rider, pending verification",
      access: "signedIn",
      body: riderSchema,
      handle: ({ user, body }) =>
        serializeRider(riders.registerRider(user.id, body)),
    },
    {
      method: "patch",
      path: "/rider",
      summary:
        "Change the rider's details. A new name or network needs a new verification",
      access: "rider",
      body: riderUpdateSchema,
      handle: ({ user, body }) =>
        serializeRider(riders.updateRider(user.riderId, body)),
    },
    {
      method: "put",
      path: "/rider/duty",
      summary: "Go on or off duty",
      access: "rider",
      body: dutySchema,
      handle: ({ user, body }) =>
        serializeRider(riders.setDuty(user.riderId, body.onDuty)),
    },
  ];
};
