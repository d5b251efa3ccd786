module.exports = (config) => ({
  type: "widget",
  name: "DiaryWidgets",
  displayName: config.name,
  deploymentTarget: "16.4",
  // Naming entitlements, even none, makes the target take the app's App Group.
  entitlements: {},
});
