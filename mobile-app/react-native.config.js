module.exports = {
    dependencies: {
        // Only Android uses it. On iOS it would take over the notification
        // centre's delegate from expo-notifications.
        'react-native-notify-kit': { platforms: { ios: null } },
    },
};
