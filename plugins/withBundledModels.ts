import { IOSConfig, withAppBuildGradle, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const XCODE_PHASE_NAME = 'Bundle speech models';
const GRADLE_TASK_NAME = 'bundleSpeechModels';

function getMissingModelMessage(fileName: string): string {
  return `models/${fileName} is missing. Create it as described in docs/models.md.`;
}

function getGradleScript(fileNames: string[]): string {
  return `
def speechModelFiles = ${JSON.stringify(fileNames)}.collect { rootProject.file("../models/$it") }
def speechModelAssets = layout.buildDirectory.dir("generated/speechModels").get().asFile
def checkSpeechModels = tasks.register("checkSpeechModels") {
    doLast {
        speechModelFiles.each { modelFile ->
            if (!modelFile.isFile()) throw new GradleException("${getMissingModelMessage('${modelFile.name}')}")
        }
    }
}
def ${GRADLE_TASK_NAME} = tasks.register("${GRADLE_TASK_NAME}", Sync) {
    dependsOn checkSpeechModels
    from speechModelFiles
    into speechModelAssets
}
android.sourceSets.main.assets.srcDir(speechModelAssets)
android.androidResources.noCompress.add("bin")
tasks.named("preBuild") { dependsOn ${GRADLE_TASK_NAME} }
`;
}

export function getXcodeScript(fileNames: string[]): string {
  return [
    'set -e',
    `for name in ${fileNames.join(' ')}; do`,
    `  [ -f "$SRCROOT/../models/$name" ] || { echo "error: ${getMissingModelMessage('$name')}"; exit 1; }`,
    '  cp "$SRCROOT/../models/$name" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/$name"',
    'done',
  ].join('\n');
}

const withAndroidModels: ConfigPlugin<string[]> = (config, fileNames) =>
  withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(GRADLE_TASK_NAME)) {
      gradleConfig.modResults.contents += getGradleScript(fileNames);
    }
    return gradleConfig;
  });

const withIosModels: ConfigPlugin<string[]> = (config, fileNames) =>
  withXcodeProject(config, (xcodeConfig) => {
    const project = xcodeConfig.modResults;
    const [targetId, target] = IOSConfig.Target.findFirstNativeTarget(project);
    if (target.buildPhases.some(({ comment }: { comment?: string }) => comment === XCODE_PHASE_NAME))
      return xcodeConfig;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, targetId, {
      shellPath: '/bin/sh',
      shellScript: getXcodeScript(fileNames).replaceAll('\n', '\\n'),
      inputPaths: fileNames.map((name) => `"$(SRCROOT)/../models/${name}"`),
      outputPaths: fileNames.map((name) => `"$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/${name}"`),
    });
    return xcodeConfig;
  });

/** Bundles `fileNames` from models/. Gradle and Xcode check for the files, so prebuild and export work without them. */
const withBundledModels: ConfigPlugin<{ fileNames: string[] }> = (config, { fileNames }) =>
  withIosModels(withAndroidModels(config, fileNames), fileNames);

export default withBundledModels;
