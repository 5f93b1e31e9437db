import { existsSync } from 'node:fs'
import xcode from 'xcode'

import { name as appName } from '../../app.json'
import { FONT_DIRECTORY, FONT_FILE_NAMES, readText, resolvePath } from './projectFiles'

const project = xcode.project(resolvePath('ios/Threeprong.xcodeproj/project.pbxproj')).parseSync()
const { objects } = project.hash.project
const target = project.getFirstTarget().firstTarget
const podfile = readText('ios/Podfile')
const sceneDelegate = readText('ios/Threeprong/SceneDelegate.swift')

const listFilePaths = buildPhase =>
  buildPhase.files
    .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)
    .map(quotedPath => quotedPath.replaceAll('"', ''))

const resourcePaths = listFilePaths(
  project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
)
const sourcePaths = listFilePaths(project.pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid))

describe('the Xcode project', () => {
  it.each(['Debug', 'Release'])('builds app.threeprong for iPhone in %s', name => {
    const { buildConfigurations } = objects.XCConfigurationList[target.buildConfigurationList]
    const { value } = buildConfigurations.find(({ comment }) => comment === name)

    expect(objects.XCBuildConfiguration[value].buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: '"app.threeprong"',
      TARGETED_DEVICE_FAMILY: 1,
      DEVELOPMENT_TEAM: '"$(THREEPRONG_APPLE_TEAM_ID)"'
    })
  })

  it('takes its version from package.json', () => {
    const scripts = target.buildPhases.map(
      ({ value }) => objects.PBXShellScriptBuildPhase[value]?.shellScript
    )

    expect(scripts).toContainEqual(expect.stringMatching(/package\.json.*CFBundleShortVersion/))
  })

  it('bundles the fonts, the chime and the privacy manifest', () => {
    expect(resourcePaths).toEqual(
      expect.arrayContaining([
        ...FONT_FILE_NAMES.map(name => `../${FONT_DIRECTORY}/${name}`),
        '../assets/chime.wav',
        'Threeprong/PrivacyInfo.xcprivacy'
      ])
    )
  })

  it('refers only to resources that exist', () => {
    expect(resourcePaths.filter(path => !existsSync(resolvePath('ios', path)))).toEqual([])
  })

  it('compiles the app delegate and the scene delegate', () => {
    expect(sourcePaths).toEqual(['Threeprong/AppDelegate.swift', 'Threeprong/SceneDelegate.swift'])
  })
})

describe('SceneDelegate', () => {
  it('renders the component that index.js registers', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appName}"`)
  })

  it('creates the window from its scene and shares it with the app delegate', () => {
    expect(sceneDelegate).toMatch(
      /UIWindow\(windowScene: windowScene\)\s+appDelegate\.window = window/
    )
  })
})

describe('the Podfile', () => {
  it('links the permission handlers that the adapter calls', () => {
    expect(podfile).toContain("require_node_script('react-native-permissions/scripts/setup.rb')")
    expect(podfile).toContain(
      "setup_permissions(['Camera', 'LocationAccuracy', 'LocationWhenInUse', 'PhotoLibraryAddOnly'])"
    )
  })

  it('raises the deployment target of every pod target', () => {
    expect(podfile).toContain('installer.pods_project.targets')
    expect(podfile).toMatch(
      /post_install do[^]*raise_deployment_targets\(installer, min_ios_version_supported\)/
    )
  })

  it('does not link pods as frameworks', () => {
    expect(podfile).not.toContain('use_frameworks!')
  })
})
