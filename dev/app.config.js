const { name, slug, scheme } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle: "automatic",
  web: { favicon: "../assets/images/icon.png" },
};
