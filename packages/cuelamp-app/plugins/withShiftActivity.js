const { readdirSync } = require('node:fs');
const path = require('node:path');
const { withInfoPlist, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ShiftActivity';
// Paths are relative to the generated ios directory. The project references the sources in place.
const TARGET_DIRECTORY = `../targets/${TARGET_NAME}`;
const INTENT_PATH = `${TARGET_DIRECTORY}/EndShiftIntent.swift`;
const ATTRIBUTES_PATH = '../modules/shift-lock-screen/ios/ShiftActivityAttributes.swift';

function getBuildSettings({ name, version, ios }) {
    return {
        APPLICATION_EXTENSION_API_ONLY: 'YES',
        CODE_SIGN_STYLE: 'Automatic',
        // The App Store requires both versions to equal the app's.
        CURRENT_PROJECT_VERSION: `"${ios.buildNumber}"`,
        MARKETING_VERSION: `"${version}"`,
        GENERATE_INFOPLIST_FILE: 'YES',
        INFOPLIST_FILE: `"${TARGET_DIRECTORY}/Info.plist"`,
        INFOPLIST_KEY_CFBundleDisplayName: `"${name}"`,
        IPHONEOS_DEPLOYMENT_TARGET: `"${ios.deploymentTarget}"`,
        PRODUCT_BUNDLE_IDENTIFIER: `"${ios.bundleIdentifier}.${TARGET_NAME}"`,
        SWIFT_ACTIVE_COMPILATION_CONDITIONS: '"$(inherited) WIDGET_EXTENSION"',
        SWIFT_VERSION: '"5.0"',
        TARGETED_DEVICE_FAMILY: '"1,2"',
        ...(ios.appleTeamId && { DEVELOPMENT_TEAM: ios.appleTeamId }),
    };
}

/** Adds an object to its section of the project and returns a reference to it. */
function addObject(project, comment, object) {
    const section = project.hash.project.objects[object.isa];
    const uuid = project.generateUuid();
    section[uuid] = object;
    section[`${uuid}_comment`] = comment;
    return { value: uuid, comment };
}

/** Adds one file reference, and one build file for each target that compiles it. Returns the file reference. */
function addSourceFile(project, filePath, targetUuids) {
    const fileName = path.basename(filePath);
    const fileReference = addObject(project, fileName, {
        isa: 'PBXFileReference',
        lastKnownFileType: 'sourcecode.swift',
        name: `"${fileName}"`,
        path: `"${filePath}"`,
        sourceTree: 'SOURCE_ROOT',
    });
    for (const targetUuid of targetUuids) {
        const buildFile = { isa: 'PBXBuildFile', fileRef: fileReference.value, fileRef_comment: fileName };
        project.pbxSourcesBuildPhaseObj(targetUuid).files.push(addObject(project, `${fileName} in Sources`, buildFile));
    }
    return fileReference;
}

/** Xcode reports a dependency cycle when an extension is embedded after a script phase that reads the app bundle. */
function moveEmbedPhaseAfterResources({ buildPhases }) {
    const embedPhase = buildPhases.pop();
    buildPhases.splice(buildPhases.findIndex(({ comment }) => comment === 'Resources') + 1, 0, embedPhase);
}

/** The project writer would print them as the word "undefined". */
function removeUndefinedValues(object) {
    for (const [key, value] of Object.entries(object)) {
        if (value === undefined) delete object[key];
    }
}

function addExtensionTarget(project, platformProjectRoot) {
    const { objects } = project.hash.project;
    // Without these sections, addTarget silently omits the app's dependency on the extension.
    objects.PBXTargetDependency ??= {};
    objects.PBXContainerItemProxy ??= {};

    const app = project.getFirstTarget();
    const extension = project.addTarget(TARGET_NAME, 'app_extension');
    moveEmbedPhaseAfterResources(app.firstTarget);
    removeUndefinedValues(objects.PBXFileReference[extension.pbxNativeTarget.productReference]);
    project.addBuildPhase([], 'PBXSourcesBuildPhase', 'Sources', extension.uuid);
    project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', extension.uuid);

    const targetPaths = readdirSync(path.join(platformProjectRoot, TARGET_DIRECTORY))
        .filter((fileName) => fileName.endsWith('.swift'))
        .map((fileName) => `${TARGET_DIRECTORY}/${fileName}`);
    const children = [...targetPaths, ATTRIBUTES_PATH].map((filePath) =>
        addSourceFile(project, filePath, filePath === INTENT_PATH ? [app.uuid, extension.uuid] : [extension.uuid]),
    );
    const group = { isa: 'PBXGroup', name: TARGET_NAME, children, sourceTree: '"<group>"' };
    const mainGroup = objects.PBXGroup[project.getFirstProject().firstProject.mainGroup];
    mainGroup.children.push(addObject(project, TARGET_NAME, group));
    return extension.pbxNativeTarget;
}

function findExtensionTarget(project) {
    // addTarget quotes the name, and Xcode removes the quotes when it saves the project.
    return Object.values(project.pbxNativeTargetSection()).find(
        (target) => target.name?.replaceAll('"', '') === TARGET_NAME,
    );
}

function applyBuildSettings(project, target, buildSettings) {
    const { buildConfigurations } = project.pbxXCConfigurationList()[target.buildConfigurationList];
    for (const { value: uuid } of buildConfigurations) {
        Object.assign(project.pbxXCBuildConfigurationSection()[uuid].buildSettings, buildSettings);
    }
}

/** Adds the widget extension that draws the Live Activity, and compiles its End intent into the app as well. */
module.exports = function withShiftActivity(config) {
    const configWithInfoPlist = withInfoPlist(config, (modConfig) => {
        modConfig.modResults.NSSupportsLiveActivities = true;
        return modConfig;
    });
    return withXcodeProject(configWithInfoPlist, (modConfig) => {
        const { modResults: project, modRequest } = modConfig;
        const target = findExtensionTarget(project) ?? addExtensionTarget(project, modRequest.platformProjectRoot);
        applyBuildSettings(project, target, getBuildSettings(modConfig));
        return modConfig;
    });
};
