// Every network and hospital is fictional. An outline is a list of "lat,lng" points.

export const COLOMBO_NETWORK = {
  name: "Blue Lotus Health",
  slaMinutesRoutine: 90,
  slaMinutesUrgent: 45,
  outline: `
    6.978,79.868 6.972,79.886 6.957,79.893 6.946,79.915 6.922,79.931 6.893,79.934 6.866,79.922 6.846,79.898
    6.836,79.874 6.836,79.860 6.875,79.855 6.911,79.846 6.930,79.839 6.942,79.843 6.948,79.853 6.961,79.857`,
  hospitals: [
    {
      name: "Blue Lotus General Hospital",
      tier: "main",
      address: "210 Kirula Road, Colombo 05",
      lat: 6.8921,
      lng: 79.8757,
    },
    {
      name: "Harbour Light Hospital",
      tier: "regional",
      address: "48 Bloemendhal Road, Colombo 13",
      lat: 6.946,
      lng: 79.8653,
    },
    {
      name: "Lakeview Regional Hospital",
      tier: "regional",
      address: "75 Kotte Road, Rajagiriya",
      lat: 6.9014,
      lng: 79.9063,
    },
  ],
};

const COASTAL_NETWORK = {
  name: "Palm Coast Hospitals",
  slaMinutesRoutine: 120,
  slaMinutesUrgent: 60,
  outline: `
    6.926,79.842 6.928,79.866 6.915,79.884 6.880,79.896 6.845,79.903 6.805,79.908 6.772,79.902 6.765,79.879
    6.815,79.867 6.833,79.860 6.875,79.855 6.911,79.846`,
  hospitals: [
    {
      name: "Palm Coast Teaching Hospital",
      tier: "main",
      address: "390 Galle Road, Colombo 06",
      lat: 6.8789,
      lng: 79.8594,
    },
    {
      name: "Sea Breeze Hospital",
      tier: "regional",
      address: "122 Galle Road, Mount Lavinia",
      lat: 6.8366,
      lng: 79.8676,
    },
  ],
};

export const KANDY_NETWORK = {
  name: "Misty Hills Care",
  slaMinutesRoutine: 120,
  slaMinutesUrgent: 45,
  outline: `
    7.335,80.618 7.328,80.648 7.308,80.672 7.283,80.676 7.262,80.655 7.250,80.622 7.243,80.594 7.262,80.578
    7.288,80.588 7.312,80.598`,
  hospitals: [
    {
      name: "Misty Hills General Hospital",
      tier: "main",
      address: "64 William Gopallawa Mawatha, Kandy",
      lat: 7.279,
      lng: 80.6221,
    },
    {
      name: "Riverbend Regional Hospital",
      tier: "regional",
      address: "9 Galaha Road, Peradeniya",
      lat: 7.262,
      lng: 80.5963,
    },
  ],
};

export const DEMO_NETWORKS = [COLOMBO_NETWORK, COASTAL_NETWORK, KANDY_NETWORK];
