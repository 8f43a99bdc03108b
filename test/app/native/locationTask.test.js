jest.mock("expo-location");
jest.mock("expo-task-manager");
// Nothing renders in these tests, so the screens need not load.
jest.mock("../../../App.js", () => jest.fn());

const ACCOUNT = { id: "user-1", role: "rider", rider: { onDuty: true } };
const OFFER = {
  id: "offer-1",
  secondsLeft: 58,
  centerName: "Borella Lab",
  pickupMeters: 900,
};

/** Loads the entry point afresh, as the system does when it starts a process for the task alone. */
const startBackgroundProcess = async (pingReply) => {
  jest.resetModules();
  jest.requireActual("../../../index.js");
  const { device } = jest.requireActual("../../../src/device/index.js");
  await device.tokenStore.setToken("stored-token");
  await device.storage.setItem("account", JSON.stringify(ACCOUNT));

  const replies = {
    "/me": { ...ACCOUNT, serverTime: new Date().toISOString() },
    "/rider/pings": { offer: null, onDuty: true, jobIds: [], ...pingReply },
  };
  const requests = [];
  const { apiClient } = jest.requireActual(
    "../../../src/services/apiClient.js",
  );
  apiClient.defaults.adapter = async (request) => {
    requests.push(request);
    return { config: request, status: 200, data: replies[request.url] };
  };

  const [taskName, executeTask] =
    jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  return { device, requests, taskName, executeTask };
};

const createLocationEvent = () => {
  const coords = { latitude: 6.9147, longitude: 79.8636, accuracy: 12 };
  return {
    data: { locations: [{ coords, timestamp: Date.now() }] },
    error: null,
  };
};

test("the task posts its fix with the stored token", async () => {
  const { executeTask, requests } = await startBackgroundProcess();

  await executeTask(createLocationEvent());

  const ping = requests.find(({ url }) => url === "/rider/pings");
  expect(ping.headers.Authorization).toBe("Bearer stored-token");
  expect(JSON.parse(ping.data).fixes).toMatchObject([
    { lat: 6.9147, lng: 79.8636, accuracy: 12 },
  ]);
});

test("an offer in the reply raises a local notification with sound", async () => {
  const { executeTask } = await startBackgroundProcess({ offer: OFFER });

  await executeTask(createLocationEvent());

  const [notification] =
    jest.requireMock("expo-notifications").scheduleNotificationAsync.mock
      .lastCall;
  expect(notification).toMatchObject({
    content: { body: expect.stringContaining(OFFER.centerName), sound: true },
    trigger: { channelId: "alerts" },
  });
});

test("the task stops itself when the server says that the rider is off duty", async () => {
  const { executeTask, taskName } = await startBackgroundProcess({
    onDuty: false,
  });
  const Location = jest.requireMock("expo-location");
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await executeTask(createLocationEvent());

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test("a location error event sends nothing", async () => {
  const { executeTask, requests } = await startBackgroundProcess();

  await executeTask({
    data: null,
    error: { code: 0, message: "kCLErrorLocationUnknown" },
  });

  expect(requests).toEqual([]);
});

test("updates are started with the options that keep a parked or locked phone reporting", async () => {
  const { device, taskName } = await startBackgroundProcess();

  await device.location.startUpdates({
    intervalMs: 10_000,
    title: "On duty",
    body: "Sharing",
  });

  expect(
    jest.requireMock("expo-location").startLocationUpdatesAsync.mock.lastCall,
  ).toMatchObject([
    taskName,
    {
      timeInterval: 10_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "On duty" },
    },
  ]);
});
