require 'json'

# Xcode needs the sign-in link's domain and Google's URL scheme as build settings.
def write_firebase_xcconfig(settings_path, xcconfig_path)
  project, google_client = JSON.parse(File.read(settings_path)).values_at('projectId', 'googleIosClientId').map(&:to_s)
  lines = ['// Written by `pod install` from firebase.settings.json.']
  lines << "EBBLINE_SIGN_IN_DOMAIN = #{project}.firebaseapp.com" unless project.empty?
  lines << "EBBLINE_GOOGLE_SCHEME = #{google_client.split('.').reverse.join('.')}" unless google_client.empty?
  File.write(xcconfig_path, "#{lines.join("\n")}\n")
end
