source 'https://rubygems.org'

ruby '>= 2.6.10'

gem 'cocoapods', '>= 1.16.2'
# The keyboard target is a file-system-synchronized group. Support began in 1.26.0, whose default
# build settings break React Native.
gem 'xcodeproj', '>= 1.27.0'

# The excluded versions break CocoaPods.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'

# Ruby 3.4 removed these from the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
